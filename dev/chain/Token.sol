// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.20;

/// As much of ERC-20 as a bridge uses. Its code is put at an address directly, so `setUp` is its constructor.
contract Token {
    uint8 public decimals;
    mapping(address => uint256) public balanceOf;

    event Transfer(address indexed from, address indexed to, uint256 amount);

    function setUp(uint8 ownDecimals) external {
        decimals = ownDecimals;
        balanceOf[msg.sender] = 10 ** (uint256(ownDecimals) + 24);
    }

    function transfer(address to, uint256 amount) public virtual returns (bool) {
        move(to, amount);
        emit Transfer(msg.sender, to, amount);
        return true;
    }

    function move(address to, uint256 amount) internal {
        balanceOf[msg.sender] -= amount;
        balanceOf[to] += amount;
    }
}
